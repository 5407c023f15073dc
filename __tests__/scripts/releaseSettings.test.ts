import { assertReleaseSettings } from '../../scripts/phone/releaseSettings';

const BACKEND_URL = 'https://sync.example.com';
const IOS_ENVIRONMENT = { BUILD_NUMBER: '7', IOS_TEAM_ID: 'ABCDE12345' };

it('accepts complete settings', () => {
  expect(() =>
    assertReleaseSettings('ios', BACKEND_URL, IOS_ENVIRONMENT),
  ).not.toThrow();
});

it('rejects an Android release without a keystore', () => {
  expect(() =>
    assertReleaseSettings('android', BACKEND_URL, { BUILD_NUMBER: '7' }),
  ).toThrow('ANDROID_KEYSTORE_PATH');
});

it.each(['', 'http://sync.example.com'])('rejects the backendUrl "%s"', url => {
  expect(() => assertReleaseSettings('ios', url, IOS_ENVIRONMENT)).toThrow(
    'backendUrl',
  );
});
