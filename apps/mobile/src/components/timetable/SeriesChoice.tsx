import type { SessionSummary } from '@makerspace/domain/sessions/schemas';
import { dayOf } from '@makerspace/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Choice } from '@/components/ui/Choice';
import { useFormat } from '@/hooks/useFormat';

const SCOPES = ['one', 'later'] as const;

interface Props {
  later: SessionSummary[];
  andLater: boolean;
  onChange: (andLater: boolean) => void;
}

/** Whether a change is for one session or the rest of its series. The last of one gets no question. */
export function SeriesChoice({ later, andLater, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const last = later.at(-1);
  if (!last) return null;
  const extent = { total: later.length + 1, last: format.day(dayOf(last.startsAt)) };
  return (
    <Choice
      label={t('term.scope.label')}
      hint={andLater ? t('term.scope.hint', extent) : undefined}
      options={SCOPES.map((value) => ({ value, label: t(`term.scope.${value}`) }))}
      value={SCOPES[Number(andLater)]}
      onChange={(scope) => onChange(scope === 'later')}
    />
  );
}
