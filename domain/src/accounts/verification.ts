import type {ProviderEdit} from './administration';
import {
  VERIFIABLE_FIELDS,
  type Provider,
  type VerifiableField,
} from './records';

/** The profile fields to which an edit gives another value. */
export function editedFields(
  provider: Provider,
  edit: ProviderEdit,
): VerifiableField[] {
  return VERIFIABLE_FIELDS.filter(
    field =>
      edit[field] !== undefined &&
      JSON.stringify(edit[field]) !== JSON.stringify(provider[field]),
  );
}

/** An edited field loses its mark, unless the same edit verifies it. */
export function verifiedAfter(
  provider: Provider,
  edit: ProviderEdit,
): VerifiableField[] {
  const edited = editedFields(provider, edit);
  const marks =
    edit.verifiedFields ??
    provider.verifiedFields.filter(field => !edited.includes(field));
  return VERIFIABLE_FIELDS.filter(field => marks.includes(field));
}
