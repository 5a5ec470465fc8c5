import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import School from 'lucide-react-native/icons/school';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IllustratedCard } from '@/components/illustrated-card';
import { Header } from '@/components/screen/header';
import { Screen } from '@/components/screen/screen';
import { ScrollBody } from '@/components/screen/scroll-body';

import { TopicCard } from './topic-card';

const SECTIONS = [
  { name: 'responsibility', icon: School, tone: 'primary' },
  { name: 'collection', icon: ClipboardList, tone: 'accent' },
  { name: 'access', icon: Eye, tone: 'success' },
  { name: 'photos', icon: Camera, tone: 'warning' },
  { name: 'operators', icon: Sparkles, tone: 'accent' },
  { name: 'device', icon: Smartphone, tone: 'neutral' },
  { name: 'retention', icon: CalendarClock, tone: 'warning' },
  { name: 'rights', icon: Scale, tone: 'success' },
] as const;

export function PrivacyNoticeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('privacy.title')} />}>
      <ScrollBody>
        <IllustratedCard label={t('privacyNotice.title')} title={t('privacyNotice.heading')} />
        {SECTIONS.map(({ name, icon, tone }) => (
          <TopicCard
            key={name}
            icon={icon}
            tone={tone}
            title={t(`privacyNotice.sections.${name}.title`)}
            message={t(`privacyNotice.sections.${name}.text`)}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
