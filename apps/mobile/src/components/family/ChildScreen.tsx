import type { Child } from '@makerspace/domain/family/schemas';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { useChildCalendar } from '@/hooks/useChildRecords';
import { useSelectedChild } from '@/hooks/useSelectedChild';

import { ChildChips } from './ChildChips';

interface Props {
  title: string;
  /** Mounted afresh for each child, so that no state passes from one to the next. */
  children: (child: Child) => ReactNode;
}

/** Draws nothing. It has a child's calendar and homework stored, to be read offline. */
function CalendarKeeper({ studentId }: { studentId: string }): null {
  useChildCalendar(studentId);
  return null;
}

/** A family tab: the child chips, then whatever is shown of the chosen child. */
export function ChildScreen({ title, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { query, child } = useSelectedChild();
  return (
    <Screen tab title={title}>
      <QueryView
        query={query}
        empty={{
          icon: 'people-outline',
          title: t('common.chooseRole.noneTitle'),
          message: t('common.chooseRole.noneMessage'),
        }}
      >
        {({ items }) =>
          child && (
            <>
              <ChildChips students={items} selectedId={child.id} />
              <Fragment key={child.id}>{children(child)}</Fragment>
              {items.map(({ id }) => (
                <CalendarKeeper key={id} studentId={id} />
              ))}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
