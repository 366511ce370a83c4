import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../shared/redux/hooks';
import {refresh} from '../../shared/redux/requests';
import Frame, {type FrameProps} from './Frame';
import Loading from './Loading';
import StatusBars from './StatusBars';

interface Props extends FrameProps {
  /** The profile and Today's bookings arrive ahead of everything else. */
  needs?: 'today' | 'everything';
}

/** A signed-in screen, with the offline bar and the first load's two states. */
export default function Screen({
  needs = 'everything',
  children,
  footer,
  ...frame
}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const ready = useAppSelector(
    ({cache}) => (needs === 'today' ? cache.profile : cache.revision) !== null,
  );
  const failed = useAppSelector(({status}) => status.syncFailed);

  return (
    <Frame {...frame} footer={ready && footer}>
      <StatusBars />
      {ready ? (
        children
      ) : (
        <Loading
          failure={failed ? t('common.loadFailed') : undefined}
          onRetry={() => dispatch(refresh())}
        />
      )}
    </Frame>
  );
}
