import {ApiError} from '../../http/errors';

/**
 * A refusal thrown inside a write rolls it back. One that must leave a trace,
 * such as a counted guess, is returned from the write and thrown here.
 */
export function throwIfRefused<Result>(outcome: Result | ApiError): Result {
  if (outcome instanceof ApiError) {
    throw outcome;
  }
  return outcome;
}
