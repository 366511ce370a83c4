import {useAppSelector} from '../../shared/redux/hooks';
import {selectOnline} from '../../shared/redux/selectors';
import Button from './Button';
import ConnectionNotice from './ConnectionNotice';

interface Props {
  label: string;
  form: {failure?: string; isSubmitting: boolean; submitForm(): unknown};
}

/** Submits a form that needs the server. Offline it is disabled, with the reason. */
export default function SendButton({label, form}: Props) {
  const online = useAppSelector(selectOnline);
  return (
    <>
      <ConnectionNotice failure={form.failure} />
      <Button
        label={label}
        busy={form.isSubmitting}
        disabled={!online}
        onPress={form.submitForm}
      />
    </>
  );
}
