import { getLastCode, PASSWORD } from '../../server/test/support/accounts.js';
import { expect } from './test.js';

export async function requestEmailCode(device, email) {
  await device.fillField('Email', email);
  await device.pressButton('Email me a code');
  await expect(device.getControl('textbox', 'Code')).toBeVisible();
}

export async function enterCode(device, code) {
  await device.fillField('Code', code);
  await device.pressButton('Verify');
}

export async function enterLastCode(device, server, destination) {
  await expect(device.getControl('textbox', 'Code')).toBeEmpty();
  await enterCode(device, getLastCode(server, destination));
}

export async function openPasswordSignIn(device) {
  await device.pressButton('Continue with email');
  await device.pressButton('Use a password instead');
  await expect(device.getText('Welcome back')).toBeVisible();
}

export async function enterPassword(device, email) {
  await device.fillField('Email', email);
  await device.fillField('Password', PASSWORD);
  await device.pressButton('Sign in');
}

export async function submitSignUp(device, { birthYear = '2010' } = {}) {
  await device.pressButton(/^Birth month/);
  await device.getControl('radio', 'June').click();
  await device.fillField('Birth year', birthYear);
  await device.getControl('checkbox', 'I agree to the terms').click();
  await device.pressButton('Create account');
}
