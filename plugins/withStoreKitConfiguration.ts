import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

const FILE_NAME = 'Subscriptions.storekit';

/** The part of the untyped `xcode` package's project that this plugin uses. */
interface XcodeProject {
  getFirstProject: () => { firstProject: { mainGroup: string } };
  /** Adds a reference that belongs to no target. Does nothing when `path` already has one. */
  addFile: (path: string, groupId: string, options: { lastKnownFileType: string }) => unknown;
}

function selectConfiguration(schemeXml: string): string {
  if (schemeXml.includes('<StoreKitConfigurationFileReference')) return schemeXml;
  // Xcode resolves the identifier from inside the .xcworkspace directory.
  const reference = `<StoreKitConfigurationFileReference identifier = "../${FILE_NAME}"/>`;
  return schemeXml.replace('</LaunchAction>', `   ${reference}\n   </LaunchAction>`);
}

/** Makes launches from Xcode use the local store. The file is not copied into the app. */
const withStoreKitConfiguration: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest;
    copyFileSync(join(projectRoot, 'plugins', FILE_NAME), join(platformProjectRoot, FILE_NAME));

    const project = modConfig.modResults as XcodeProject;
    const { mainGroup } = project.getFirstProject().firstProject;
    project.addFile(FILE_NAME, mainGroup, { lastKnownFileType: 'text' });

    for (const schemePath of IOSConfig.Paths.findSchemePaths(projectRoot)) {
      writeFileSync(schemePath, selectConfiguration(readFileSync(schemePath, 'utf8')));
    }
    return modConfig;
  });

export default withStoreKitConfiguration;
