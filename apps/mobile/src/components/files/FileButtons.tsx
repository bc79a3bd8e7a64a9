import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Inline, Stack } from '@/components/ui/Stack';
import { useFileActions } from '@/hooks/useFileActions';
import type { FileSource } from '@/lib/file-source';
import type { FileAction } from '@/store/downloads.store';

import { FileStatus } from './FileStatus';

const ICONS: Record<FileAction, IconName> = { open: 'open-outline', save: 'download-outline' };

interface Props {
  source: FileSource;
  /** A smaller copy, for Open. */
  light?: FileSource;
  /** The first is the main button. */
  actions?: FileAction[];
  labels?: Partial<Record<FileAction, string>>;
  /** Further buttons on the same line. */
  children?: ReactNode;
}

/** A file's buttons, with its progress, outcome and retry under them. */
export function FileButtons(props: Props): ReactElement {
  const { source, light, actions = ['open', 'save'], labels, children } = props;
  const { t } = useTranslation();
  const file = useFileActions(source, light);
  const busyWith = file.state.step === 'working' ? file.state.action : undefined;
  return (
    <Stack>
      <Inline>
        {actions.map((action, index) => (
          <Button
            key={action}
            grow
            variant={index === 0 ? 'primary' : 'outline'}
            icon={ICONS[action]}
            label={labels?.[action] ?? t(`files.${action}`)}
            loading={busyWith === action}
            disabled={busyWith !== undefined && busyWith !== action}
            onPress={() => file.run(action)}
          />
        ))}
        {children}
      </Inline>
      <FileStatus {...file} />
    </Stack>
  );
}
