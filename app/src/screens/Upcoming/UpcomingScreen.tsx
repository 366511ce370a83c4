import {useTranslation} from 'react-i18next';
import Page from '../../components/common/Page';
import Screen from '../../components/common/Screen';

export default function UpcomingScreen() {
  const {t} = useTranslation();
  return (
    <Screen root title={t('tabs.Upcoming')}>
      <Page />
    </Screen>
  );
}
