import {SECOND_MS} from '@doctor-companion/domain';
import {useTranslation} from 'react-i18next';
import {refusalOf} from '../../services/http/failure';
import {useNow} from '../../shared/hooks/useNow';
import {useSessionState} from '../../shared/session/context';
import {failureText} from '../../utils/errors';
import Notice from '../common/Notice';

export interface FailedSignIn {
  error: unknown;
  at: number;
}

const REFUSALS: Partial<
  Record<string, 'wrong' | 'disabled' | 'temporaryExpired'>
> = {
  invalid_credentials: 'wrong',
  account_disabled: 'disabled',
  temporary_password_expired: 'temporaryExpired',
};

function Countdown({from, seconds}: {from: number; seconds: number}) {
  const {t} = useTranslation();
  const left =
    seconds - Math.max(0, Math.floor((useNow(SECOND_MS) - from) / SECOND_MS));
  // Quiet, or a screen reader would speak every second of it.
  return (
    <Notice
      quiet
      kind="warning"
      icon="timer-sand"
      text={left > 0 && t('signIn.wait', {seconds: left})}
    />
  );
}

/** Why the last try failed or, before any, why the doctor is here. */
export default function SignInNotice({
  failed,
  afterReset,
}: {
  failed?: FailedSignIn;
  afterReset: boolean;
}) {
  const {t} = useTranslation();
  const state = useSessionState();

  if (failed) {
    const refusal = refusalOf(failed.error);
    if (refusal?.status === 429) {
      return (
        <Countdown
          key={failed.at}
          from={failed.at}
          seconds={refusal.retryAfterSeconds}
        />
      );
    }
    const known = REFUSALS[refusal?.body?.code ?? ''];
    return (
      <Notice
        kind="error"
        text={known ? t(`signIn.${known}`) : failureText(failed.error)}
      />
    );
  }
  if (afterReset) {
    return <Notice icon="check-circle-outline" text={t('signIn.afterReset')} />;
  }
  if (state.phase !== 'signedOut' || !state.reason) {
    return null;
  }
  if (state.reason !== 'expired') {
    return <Notice kind="error" text={t('signIn.disabled')} />;
  }
  const count = state.waitingChanges;
  return (
    <Notice
      kind="warning"
      icon="cloud-upload-outline"
      text={
        count > 0 ? t('signIn.endedWithChanges', {count}) : t('signIn.ended')
      }
    />
  );
}
