import type { Candidate } from '@makerspace/domain/certificates/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface Props {
  name: 'review' | 'eligible' | 'ineligible' | 'issued';
  candidates: Candidate[];
  action?: { label: string; onPress: () => void };
  children: (candidate: Candidate) => ReactElement;
}

export function CandidateGroup({ name, candidates, action, children }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (candidates.length === 0) return null;
  return (
    <Section
      title={`${t(`certificates.groups.${name}.title`)} (${candidates.length})`}
      action={action}
    >
      <Text variant="small" muted>
        {t(`certificates.groups.${name}.hint`)}
      </Text>
      <Card flush={name !== 'eligible'}>{candidates.map(children)}</Card>
    </Section>
  );
}
