import {RefreshControl} from 'react-native';
import {useTask} from '../../shared/hooks/useTask';
import {useAppDispatch} from '../../shared/redux/hooks';
import {refresh} from '../../shared/redux/requests';
import {colors} from '../../styles';

/** For the `refreshControl` of a list or a Page. */
export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const {busy, run} = useTask();
  return (
    <RefreshControl
      refreshing={busy}
      onRefresh={() => run(() => dispatch(refresh()))}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
