import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOnline} from '../../shared/redux/selectors';
import Notice from './Notice';

/** Beside a button that needs the server: why it is disabled, or why it failed. */
export default function ConnectionNotice({failure}: {failure?: string}) {
  const {t} = useTranslation();
  return useAppSelector(selectOnline) ? (
    <Notice kind="error" text={failure} />
  ) : (
    <Notice
      kind="warning"
      icon="cloud-off-outline"
      text={t('common.needsConnection')}
    />
  );
}
