packages:
  - apps/*
  - data/*
  - e2e

# Metro, Jest's presets and Expo's autolinking all expect one flat node_modules.
nodeLinker: hoisted

onlyBuiltDependencies:
  - better-sqlite3
  - esbuild

overrides:
  # react-native-markdown-display asks for 10, which has advisories.
  markdown-it: ^14.1.0

ignoredBuiltDependencies:
  - sharp
  - unrs-resolver
