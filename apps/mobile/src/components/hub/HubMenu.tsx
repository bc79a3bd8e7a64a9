import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OpenRequestCount } from '@/components/privacy/OpenRequestCount';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

const MENU = [
  {
    group: 'setUp',
    tone: 'brand',
    links: [
      { name: 'roster', icon: 'cloud-upload-outline', href: '/import-roster' },
      { name: 'courses', icon: 'school-outline', href: '/courses' },
      { name: 'staff', icon: 'people-outline', href: '/staff' },
      { name: 'idCards', icon: 'id-card-outline', href: '/id-cards' },
    ],
  },
  {
    group: 'attendance',
    tone: 'amber',
    links: [
      { name: 'missing', icon: 'alarm-outline', href: '/missing-registers' },
      { name: 'held', icon: 'hand-left-outline', href: '/held-marks' },
      { name: 'extra', icon: 'calendar-outline', href: '/extra-classes' },
      { name: 'certificates', icon: 'ribbon-outline', href: '/issue-certificates' },
      { name: 'report', icon: 'stats-chart-outline', href: '/report' },
    ],
  },
  {
    group: 'inTouch',
    tone: 'info',
    links: [
      { name: 'feedback', icon: 'star-outline', href: '/feedback' },
      { name: 'session', icon: 'sparkles-outline', href: '/edit-session' },
      { name: 'announce', icon: 'megaphone-outline', href: '/announce' },
      { name: 'closures', icon: 'lock-closed-outline', href: '/closures' },
      { name: 'notices', icon: 'chatbubble-outline', href: '/family-notices' },
    ],
  },
  {
    group: 'privacy',
    tone: 'success',
    links: [
      { name: 'requests', icon: 'shield-checkmark-outline', href: '/data-requests' },
      { name: 'audit', icon: 'reader-outline', href: '/audit-log' },
    ],
  },
] as const;

export function HubMenu(): ReactElement[] {
  const { t } = useTranslation();
  return MENU.map(({ group, tone, links }) => (
    <Section key={group} title={t(`hub.menu.groups.${group}`)}>
      <Card flush>
        {links.map(({ name, icon, href }) => (
          <Row
            key={name}
            flat
            testID={`menu-${name}`}
            icon={icon}
            tone={tone}
            title={t(`hub.menu.${name}`)}
            subtitle={t(`hub.menu.hints.${name}`)}
            trailing={name === 'requests' ? <OpenRequestCount /> : undefined}
            onPress={() => router.push(href)}
          />
        ))}
      </Card>
    </Section>
  ));
}
