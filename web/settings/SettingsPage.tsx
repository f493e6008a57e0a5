import { Stack } from '@mantine/core';
import {
  ClipboardList,
  Clock,
  Lock,
  MapPin,
  Shield,
  SlidersHorizontal,
  User,
} from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { SignOutButton } from '../account/SignOutButton';
import { Page } from '../common/Page';
import { PageHeader } from '../common/PageHeader';
import { useToasts } from '../common/useToasts';
import { paths } from '../routes/paths';
import { NotFoundPage } from '../shell/NotFoundPage';
import { PasswordSection } from './PasswordSection';
import { PracticeOptionsSection } from './PracticeOptionsSection';
import { PrivacySection } from './PrivacySection';
import {
  AddressSection,
  HoursSection,
  ProfileSection,
} from './ProfileSections';
import classes from './SettingsPage.module.css';
import { VisitTypesSection } from './VisitTypesSection';

const sections = [
  {
    path: 'profile',
    title: 'account.profile.title',
    Icon: User,
    Content: ProfileSection,
  },
  {
    path: 'address',
    title: 'account.location.title',
    Icon: MapPin,
    Content: AddressSection,
  },
  {
    path: 'hours',
    title: 'account.hours.title',
    Icon: Clock,
    Content: HoursSection,
  },
  {
    path: 'visit-types',
    title: 'account.visitTypes.title',
    Icon: ClipboardList,
    Content: VisitTypesSection,
  },
  {
    path: 'options',
    title: 'account.practice.title',
    Icon: SlidersHorizontal,
    Content: PracticeOptionsSection,
  },
  {
    path: 'password',
    title: 'account.password.title',
    Icon: Lock,
    Content: PasswordSection,
  },
  {
    path: 'privacy',
    title: 'account.privacy.title',
    Icon: Shield,
    Content: PrivacySection,
  },
] as const;

export function SettingsPage() {
  const { t } = useTranslation();
  const { showSuccess } = useToasts();
  const { section = 'profile' } = useParams();
  // As a key, it starts a form afresh from what was saved.
  const [timesSaved, setTimesSaved] = useState(0);

  const current = sections.find(({ path }) => path === section);
  if (!current) {
    return <NotFoundPage />;
  }

  function onSaved() {
    showSuccess(t('common.saved'));
    setTimesSaved(timesSaved + 1);
  }

  return (
    <Page title={t('common.settings')}>
      <PageHeader title={t('common.settings')} actions={<SignOutButton />} />
      <div className={classes.layout}>
        <nav aria-label={t('common.settings')} className={classes.sections}>
          {sections.map(({ path, title, Icon }) => (
            <Link
              key={path}
              to={paths.settingsSection(path)}
              aria-current={path === section ? 'page' : undefined}
              className={`${classes.link} mantine-focus-auto`}
            >
              <Icon size={20} className={classes.tile} />
              {t(title)}
            </Link>
          ))}
        </nav>
        <Stack>
          <current.Content key={timesSaved} onSaved={onSaved} />
        </Stack>
      </div>
    </Page>
  );
}
