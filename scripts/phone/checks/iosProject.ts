import {
  PBXGroup,
  PBXNativeTarget,
  XcodeProject,
  type PBXProject,
} from '@bacons/xcode';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { name as appName } from '../../../app.json';
import { LINK_SCHEME } from '../../../src/core/promptLink';
import {
  findFiles,
  readPlist,
  readText,
  readXmlElements,
} from './projectFiles';

interface InfoPlist {
  AppGroupIdentifier: string;
  CFBundleURLTypes: { CFBundleURLSchemes: string[] }[];
  NSAppTransportSecurity: Record<string, unknown>;
  NSPhotoLibraryUsageDescription?: string;
  UIAppFonts: string[];
}

const WIDGET_NAME = `${appName}Widget`;
const SHARED_DIRECTORY = 'Shared';
const APP_GROUPS_ENTITLEMENT = 'com.apple.security.application-groups';
/** Created by `pod install` or by a build. */
const GENERATED_ITEMS = [
  'Pods',
  'Frameworks',
  'Products',
  'App.generated.xcconfig',
];

function getTarget(project: PBXProject, name: string): PBXNativeTarget {
  const target = project.props.targets.find(({ props }) => props.name === name);
  assert(PBXNativeTarget.is(target), `The target ${name} does not exist.`);
  return target;
}

/** The names of the files that `target` compiles, copies or embeds. */
function getBuildFileNames(target: PBXNativeTarget): string[] {
  return target.props.buildPhases
    .flatMap(phase => phase.props.files)
    .map(file => path.basename(file.props.fileRef?.props.path ?? ''));
}

function checkGroupFiles(group: PBXGroup, directory: string): void {
  for (const child of group.props.children) {
    if (!GENERATED_ITEMS.includes(child.getDisplayName())) {
      const childPath = path.join(directory, child.props.path ?? '');
      assert(existsSync(childPath), `${childPath} does not exist.`);
      if (PBXGroup.is(child)) {
        checkGroupFiles(child, childPath);
      }
    }
  }
}

function checkTargetIncludes(
  target: PBXNativeTarget,
  filePaths: string[],
): void {
  const buildFileNames = getBuildFileNames(target);
  for (const filePath of filePaths) {
    assert(
      buildFileNames.includes(path.basename(filePath)),
      `The target ${target.props.name} does not include ${filePath}.`,
    );
  }
}

/** Each App Group in the Info.plist or the entitlements of any of `target`'s configurations. */
function getAppGroups(target: PBXNativeTarget, iosDirectory: string): string[] {
  const { buildConfigurations } = target.props.buildConfigurationList.props;
  return buildConfigurations.flatMap(({ props: { buildSettings } }) => {
    const info = readPlist<InfoPlist>(
      path.join(iosDirectory, buildSettings.INFOPLIST_FILE),
    );
    const entitlements = readPlist<Record<string, string[]>>(
      path.join(iosDirectory, String(buildSettings.CODE_SIGN_ENTITLEMENTS)),
    );
    return [
      info.AppGroupIdentifier,
      String(entitlements[APP_GROUPS_ENTITLEMENT]),
    ];
  });
}

function checkInfoPlist(info: InfoPlist, fontPaths: string[]): void {
  assert(
    info.CFBundleURLTypes.some(type =>
      type.CFBundleURLSchemes.includes(LINK_SCHEME),
    ),
    `Info.plist does not register the scheme "${LINK_SCHEME}".`,
  );
  assert(
    !Object.values(info.NSAppTransportSecurity).some(Boolean),
    'Info.plist permits cleartext traffic.',
  );
  // react-native-share and react-native-fs link the Photos API, although the app never calls it.
  assert(
    info.NSPhotoLibraryUsageDescription,
    'App Store Connect rejects an Info.plist without NSPhotoLibraryUsageDescription.',
  );
  for (const fontPath of fontPaths) {
    assert(
      info.UIAppFonts.includes(path.basename(fontPath)),
      `UIAppFonts does not list ${fontPath}.`,
    );
  }
}

function checkAssetCatalog(appDirectory: string): void {
  for (const contentsPath of findFiles(appDirectory, 'Contents.json')) {
    const { images = [] } = JSON.parse(readText(contentsPath));
    for (const { filename } of images) {
      const imagePath = path.join(path.dirname(contentsPath), filename);
      assert(existsSync(imagePath), `${imagePath} does not exist.`);
    }
  }
}

function checkBuildSchemes(project: XcodeProject): void {
  const targetIds = findFiles(path.dirname(project.filePath), '.xcscheme')
    .flatMap(readXmlElements)
    .flatMap(({ attributes }) => attributes.BlueprintIdentifier ?? []);
  for (const id of targetIds) {
    assert(project.has(id), `A build scheme names the unknown target ${id}.`);
  }
}

export function checkIosProject(projectRoot: string): void {
  const iosDirectory = path.join(projectRoot, 'ios');
  const appDirectory = path.join(iosDirectory, appName);
  const fontPaths = findFiles(path.join(projectRoot, 'assets/fonts'), '.ttf');
  const project = XcodeProject.open(
    path.join(iosDirectory, `${appName}.xcodeproj/project.pbxproj`),
  );
  const appTarget = getTarget(project.rootObject, appName);
  const targets = [appTarget, getTarget(project.rootObject, WIDGET_NAME)];

  checkGroupFiles(project.rootObject.props.mainGroup, iosDirectory);
  checkBuildSchemes(project);
  checkAssetCatalog(appDirectory);
  checkInfoPlist(readPlist(path.join(appDirectory, 'Info.plist')), fontPaths);

  const privacyManifestPath = path.join(appDirectory, 'PrivacyInfo.xcprivacy');
  // These throw for a malformed file.
  readPlist(privacyManifestPath);
  readPlist(path.join(iosDirectory, 'ExportOptions.plist'));

  checkTargetIncludes(appTarget, [
    ...fontPaths,
    ...findFiles(appDirectory, '.mm'),
    privacyManifestPath,
    `${WIDGET_NAME}.appex`,
  ]);
  for (const target of targets) {
    const sourcePaths = [target.props.name, SHARED_DIRECTORY].flatMap(name =>
      findFiles(path.join(iosDirectory, name), '.swift'),
    );
    checkTargetIncludes(target, sourcePaths);
  }

  const appGroups = new Set(
    targets.flatMap(target => getAppGroups(target, iosDirectory)),
  );
  assert(
    appGroups.size === 1,
    `The App Groups differ: ${[...appGroups].join(', ')}.`,
  );
  assert(
    readText(appDirectory, 'SceneDelegate.swift').includes(`"${appName}"`),
    `SceneDelegate does not start the component "${appName}".`,
  );
}
