import { withAppBuildGradle } from "expo/config-plugins.js";

// The key is named in Gradle's own settings, so that no password is ever in the project.
const SIGNING = `
if (project.hasProperty("FORNOVIA_KEYSTORE")) {
    def upload = android.signingConfigs.create("upload")
    upload.storeFile = file(project.property("FORNOVIA_KEYSTORE"))
    upload.storePassword = project.property("FORNOVIA_KEYSTORE_PASSWORD")
    upload.keyAlias = project.property("FORNOVIA_KEY_ALIAS")
    upload.keyPassword = project.property("FORNOVIA_KEY_PASSWORD")
    android.buildTypes.release.signingConfig = upload
} else if (!project.hasProperty("android.injected.signing.store.file")) {
    // That one is set by Android Studio's Generate Signed App Bundle.
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(":app:bundleRelease")) {
            throw new GradleException("Set FORNOVIA_KEYSTORE, as docs/phones.md says.")
        }
    }
}
`;

/** Signs Android releases with the caterer's key. The template's debug key never signs a store bundle. */
export const withUploadKey = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(SIGNING)) mod.modResults.contents += SIGNING;
    return mod;
  });
