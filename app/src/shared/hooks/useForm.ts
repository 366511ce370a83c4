import {useFormik} from 'formik';
import {useRef} from 'react';
import type {z} from 'zod';
import {refusalOf} from '../../services/http/failure';
import {failureText, formErrorsOf, validateWith} from '../../utils/errors';

interface FormOptions<Values> {
  schema: z.ZodType;
  initialValues: Values;
  /** Throw the request's failure, and the form shows it. What was typed stays. */
  onSubmit(values: Values): Promise<unknown> | void;
}

export interface TextFieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

type TextKey<Values> = {
  [Name in keyof Values & string]: Values[Name] extends string ? Name : never;
}[keyof Values & string];

/** Formik with a zod schema, the server's field errors, and one submit at a time. */
export function useForm<Values extends object>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values>) {
  const sending = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validate: validateWith(schema),
    // Leaving a field would otherwise clear the error that the server gave it.
    validateOnBlur: false,
    async onSubmit(values, {setErrors, setStatus}) {
      if (sending.current) {
        return;
      }
      sending.current = true;
      setStatus(undefined);
      try {
        await onSubmit(values);
      } catch (error) {
        const fields = formErrorsOf(refusalOf(error)?.body?.fields);
        setErrors(Object.assign({}, fields as object));
        if (!Object.keys(fields).some(name => name in values)) {
          setStatus(failureText(error));
        }
      } finally {
        sending.current = false;
      }
    },
  });

  const errorOf = (name: keyof Values & string) => {
    const {touched, error} = formik.getFieldMeta(name);
    return touched ? error : undefined;
  };

  return {
    ...formik,
    errorOf,
    /** Why the last submit failed, when no one field is to blame. */
    failure: formik.status as string | undefined,
    /** The props of a TextField. */
    field: (name: TextKey<Values>): TextFieldBinding => ({
      value: String(formik.values[name]),
      error: errorOf(name),
      onChangeText: (text: string) => formik.setFieldValue(name, text),
    }),
  };
}
