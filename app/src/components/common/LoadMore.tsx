import {useTask} from '../../shared/hooks/useTask';
import {useAppSelector} from '../../shared/redux/hooks';
import {selectOnline} from '../../shared/redux/selectors';
import Button from './Button';
import ConnectionNotice from './ConnectionNotice';

/** Ends a list that has another page on the server. */
export default function LoadMore({
  label,
  load,
}: {
  label: string;
  load(): Promise<unknown>;
}) {
  const online = useAppSelector(selectOnline);
  const {busy, failure, run} = useTask();
  return (
    <>
      <ConnectionNotice failure={failure} />
      <Button
        compact
        mode="text"
        label={label}
        busy={busy}
        disabled={!online}
        onPress={() => run(load)}
      />
    </>
  );
}
