name: Android build (unsigned)

on:
  pull_request:
    paths: ['app/**', 'contract/**', package-lock.json, .github/workflows/android-build.yml]
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  assemble:
    runs-on: ubuntu-24.04
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      # Only the server's packages need their install scripts.
      - run: npm ci --ignore-scripts
      - name: Build the release APK
        working-directory: app/android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a
      - uses: actions/upload-artifact@v6
        with:
          name: homestow-android-unsigned
          path: app/android/app/build/outputs/apk/release/app-release-unsigned.apk
          if-no-files-found: error
          retention-days: 14
