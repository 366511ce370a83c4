import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import ButtonRow from './ButtonRow';
import Sheet from './Sheet';
import Text from './Text';

export interface Question {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  danger?: boolean;
}

const ConfirmContext = createContext<(question: Question) => Promise<boolean>>(
  async () => false,
);

/** Returns a function that asks a question, and resolves to whether the answer was yes. */
export const useConfirm = () => useContext(ConfirmContext);

export default function Confirmation({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const [asked, setAsked] = useState<
    Question & {resolve(yes: boolean): void}
  >();
  const confirm = useCallback(
    (question: Question) =>
      new Promise<boolean>(resolve => setAsked({...question, resolve})),
    [],
  );
  const answer = (yes: boolean) => () => {
    asked?.resolve(yes);
    setAsked(undefined);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Sheet title={asked.title} onDismiss={answer(false)}>
          <Text variant="lead">{asked.message}</Text>
          <ButtonRow>
            <Button
              mode="outlined"
              label={asked.cancel ?? t('common.cancel')}
              onPress={answer(false)}
            />
            <Button
              label={asked.confirm}
              danger={asked.danger}
              onPress={answer(true)}
            />
          </ButtonRow>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
