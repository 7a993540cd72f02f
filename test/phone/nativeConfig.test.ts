import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { test } from 'node:test';

const config = JSON.parse(execSync('npx expo config --type introspect --json').toString());
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android asks only for the network and the vibrator', () => {
  assert.deepEqual(listPermissions({ isRemoved: false }), ['INTERNET', 'VIBRATE']);
});

test('Android removes the microphone and storage permissions that a library could add', () => {
  assert.deepEqual(listPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android declares no service', () => {
  assert.equal(manifest.application[0].service, undefined);
});

test('iOS has no usage description', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys, []);
});

test('iOS has no background mode', () => {
  assert.equal(ios.infoPlist.UIBackgroundModes, undefined);
});

test('iOS declares Ogg as an imported type', () => {
  assert.equal(ios.infoPlist.UTImportedTypeDeclarations[0].UTTypeIdentifier, 'org.xiph.ogg-audio');
});
