name: iOS build (unsigned)

on:
  pull_request:
    paths: ['app/**', 'contract/**', package-lock.json, .github/workflows/ios-build.yml]
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: ${{ github.workflow }}-${{ github.ref }}
  cancel-in-progress: true

jobs:
  archive:
    runs-on: macos-26
    timeout-minutes: 60
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          bundler-cache: true
          working-directory: app
      # Only the server's packages need their install scripts.
      - run: npm ci --ignore-scripts
      - name: Install the pods
        working-directory: app/ios
        run: bundle exec pod install
      - name: Build the release archive
        working-directory: app/ios
        run: >-
          xcodebuild archive -quiet -workspace Homestow.xcworkspace -scheme Homestow
          -destination generic/platform=iOS -archivePath "$RUNNER_TEMP/Homestow.xcarchive"
          CODE_SIGNING_ALLOWED=NO
