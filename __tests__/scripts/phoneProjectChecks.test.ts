import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidProject } from '../../scripts/phone/checks/androidProject';
import { checkIosProject } from '../../scripts/phone/checks/iosProject';
import { PROJECT_ROOT } from '../../scripts/phone/runCommand';

const ANDROID_MAIN = 'android/app/src/main';
const BUILD_OUTPUT_NAMES = ['Pods', 'build'];

let projectCopy: string;

beforeEach(() => {
  projectCopy = mkdtempSync(path.join(tmpdir(), 'cuefolio-project-'));
  for (const directory of ['ios', 'assets', ANDROID_MAIN]) {
    cpSync(
      path.join(PROJECT_ROOT, directory),
      path.join(projectCopy, directory),
      {
        recursive: true,
        filter: source => !BUILD_OUTPUT_NAMES.includes(path.basename(source)),
      },
    );
  }
});

afterEach(() => rmSync(projectCopy, { recursive: true }));

function replaceInFile(
  relativePath: string,
  text: string,
  replacement: string,
) {
  const filePath = path.join(projectCopy, relativePath);
  writeFileSync(
    filePath,
    readFileSync(filePath, 'utf8').replace(text, replacement),
  );
}

describe('checkIosProject', () => {
  it('accepts the project', () => {
    expect(() => checkIosProject(projectCopy)).not.toThrow();
  });

  it('rejects a reference to a missing file', () => {
    rmSync(path.join(projectCopy, 'ios/Shared/WidgetSnapshot.swift'));
    expect(() => checkIosProject(projectCopy)).toThrow(
      'WidgetSnapshot.swift does not exist',
    );
  });

  it('rejects a source file that its target does not compile', () => {
    writeFileSync(path.join(projectCopy, 'ios/CuefolioWidget/Extra.swift'), '');
    expect(() => checkIosProject(projectCopy)).toThrow(
      'CuefolioWidget does not include',
    );
  });

  it('rejects a widget in another App Group', () => {
    replaceInFile(
      'ios/CuefolioWidget/CuefolioWidget.entitlements',
      '$(APP_GROUP_ID)',
      'group.other',
    );
    expect(() => checkIosProject(projectCopy)).toThrow('App Groups differ');
  });

  it('rejects another link scheme', () => {
    replaceInFile('ios/Cuefolio/Info.plist', '>app<', '>other<');
    expect(() => checkIosProject(projectCopy)).toThrow('scheme "app"');
  });

  it('rejects a missing purpose string for the Photos API', () => {
    replaceInFile('ios/Cuefolio/Info.plist', 'NSPhotoLibrary', 'NSOther');
    expect(() => checkIosProject(projectCopy)).toThrow(
      'NSPhotoLibraryUsageDescription',
    );
  });

  it('rejects a malformed plist', () => {
    replaceInFile('ios/Cuefolio/PrivacyInfo.xcprivacy', '</array>', '');
    expect(() => checkIosProject(projectCopy)).toThrow(
      'PrivacyInfo.xcprivacy:',
    );
  });
});

describe('checkAndroidProject', () => {
  it('accepts the project', () => {
    expect(() => checkAndroidProject(projectCopy)).not.toThrow();
  });

  it('rejects a resource that Kotlin references and no file defines', () => {
    replaceInFile(
      `${ANDROID_MAIN}/res/values/strings.xml`,
      'widget_copied',
      'other',
    );
    expect(() => checkAndroidProject(projectCopy)).toThrow(
      'string/widget_copied',
    );
  });

  it('rejects a resource that a layout references and no file defines', () => {
    rmSync(path.join(projectCopy, ANDROID_MAIN, 'res/drawable/ic_copy.xml'));
    expect(() => checkAndroidProject(projectCopy)).toThrow('drawable/ic_copy');
  });

  it('rejects a manifest entry without a class', () => {
    replaceInFile(
      `${ANDROID_MAIN}/AndroidManifest.xml`,
      'CopyPromptActivity',
      'Other',
    );
    expect(() => checkAndroidProject(projectCopy)).toThrow('.widget.Other');
  });

  it('rejects another link scheme', () => {
    replaceInFile(`${ANDROID_MAIN}/AndroidManifest.xml`, '"app"', '"other"');
    expect(() => checkAndroidProject(projectCopy)).toThrow('scheme "app"');
  });
});
