import type { ReactElement } from 'react';

import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="display" heading={1} center>
        {title}
      </Text>
      <Text variant="small" muted center>
        {message}
      </Text>
    </Stack>
  );
}
