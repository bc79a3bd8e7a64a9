// The system may start the app with no screen, so the task is defined as the bundle loads. It runs
// in the app's own JavaScript, and so shares its device and its locks with any open screen.
import { sendEverything } from '@makerspace/sync/background';
import { bestEffort } from '@makerspace/sync/best-effort';
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { mayAlert } from '@/services/alerts.service';
import { hydrate } from '@/services/background.service';
import { device } from '@/services/device.service';
import { raiseAlert, takeUnheard } from '@/services/push.service';
import { BACKGROUND_TASK } from '@/services/wake.service';
import { restoreLanguage, useLanguageStore } from '@/store/language.store';

async function raiseAlerts(): Promise<void> {
  if (!(await mayAlert())) return;
  await restoreLanguage();
  const { language } = useLanguageStore.getState();
  for (const notification of await takeUnheard()) await raiseAlert(notification, language);
}

defineTask(BACKGROUND_TASK, async () => {
  await hydrate();
  // The system may end the task at any moment, so marks go first and uploads last.
  await device.sync.sync();
  await bestEffort(raiseAlerts());
  return (await sendEverything(device))
    ? BackgroundTaskResult.Success
    : BackgroundTaskResult.Failed;
});
