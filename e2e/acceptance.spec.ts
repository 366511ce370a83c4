// The specification's eleven acceptance checks, under its names and in its order.
import {
  button,
  expect,
  openTab,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support/fixtures';

test.describe('Signing in', () => {
  // 1
});

test.describe('The day', () => {
  // 2, 3
});

test.describe('Availability', () => {
  // 4, 5, 6
});

test.describe('Emergencies', () => {
  // 7, 8
});

test.describe('Poor signal', () => {
  // 9
});

test.describe('Feedback', () => {
  // 10
});

test.describe('Changes elsewhere', () => {
  // 11
});
