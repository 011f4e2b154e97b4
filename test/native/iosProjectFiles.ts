import {parse as parseProject} from '@bacons/xcode/json';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {parse as parsePlist} from 'plist';

export const APP_TARGET = 'Bedward';
export const EXTENSION_TARGETS = ['LockMonitor', 'LockShield'];
export const ALL_TARGETS = [APP_TARGET, ...EXTENSION_TARGETS];

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Returns the files under `directory`, without those that CocoaPods and Xcode generate. */
export function listFiles(directory) {
  return readdirSync(directory, {withFileTypes: true})
    .filter(({name}) => !/^(Pods|build|xcuserdata|Podfile\.lock)$/.test(name))
    .flatMap(entry => {
      const path = join(directory, entry.name);
      return entry.isDirectory() ? listFiles(path) : [path];
    });
}

export const {objects, rootObject} = parseProject(
  readText('ios/Bedward.xcodeproj/project.pbxproj'),
);
const project = objects[rootObject];

function collectFilePaths(id, parentPath) {
  const {children, path = '', sourceTree} = objects[id];
  if (sourceTree !== '<group>') {
    return [];
  }
  const fullPath = join(parentPath, path);
  return children
    ? children.flatMap(childId => collectFilePaths(childId, fullPath))
    : [[id, fullPath]];
}

/** Repository paths by file reference id. Build products and SDK frameworks are left out. */
export const filePathsById = new Map(
  collectFilePaths(project.mainGroup, 'ios'),
);

export function getTarget(targetName) {
  return project.targets
    .map(id => objects[id])
    .find(target => target.name === targetName);
}

/** `phaseKind` is `Sources`, `Resources` or `CopyFiles`, for example. */
export function getBuildPhases(targetName, phaseKind) {
  return getTarget(targetName)
    .buildPhases.map(id => objects[id])
    .filter(phase => phase.isa === `PBX${phaseKind}BuildPhase`);
}

export function getBuildFilePaths(targetName, phaseKind) {
  return getBuildPhases(targetName, phaseKind)
    .flatMap(phase => phase.files)
    .map(id => filePathsById.get(objects[id].fileRef));
}

function getConfiguration(owner, configurationName) {
  return objects[owner.buildConfigurationList].buildConfigurations
    .map(id => objects[id])
    .find(configuration => configuration.name === configurationName);
}

function readXcconfig(path) {
  const assignments = readText(path).matchAll(/^(\w+) *= *(.*)$/gm);
  return Object.fromEntries(
    [...assignments].map(([, name, value]) => [name, value]),
  );
}

function expandVariables(text, settings) {
  return text.replace(/\$\((\w+)\)/g, (reference, name) =>
    name in settings
      ? expandVariables(String(settings[name]), settings)
      : reference,
  );
}

/** Layers the xcconfig, the project and the target as Xcode does, and expands `$(NAME)`. */
export function getBuildSettings(targetName, configurationName = 'Release') {
  const {baseConfigurationReference, buildSettings} = getConfiguration(
    project,
    configurationName,
  );
  const settings = {
    PRODUCT_MODULE_NAME: targetName,
    ...readXcconfig(filePathsById.get(baseConfigurationReference)),
    ...buildSettings,
    ...getConfiguration(getTarget(targetName), configurationName).buildSettings,
  };
  return JSON.parse(expandVariables(JSON.stringify(settings), settings));
}

export function readPlist(path, settings = {}) {
  return parsePlist(expandVariables(readText(path), settings));
}

export function readInfoPlist(targetName, configurationName?) {
  const settings = getBuildSettings(targetName, configurationName);
  return readPlist(join('ios', settings.INFOPLIST_FILE), settings);
}

export function readEntitlements(targetName, configurationName?) {
  const settings = getBuildSettings(targetName, configurationName);
  return readPlist(join('ios', settings.CODE_SIGN_ENTITLEMENTS), settings);
}
