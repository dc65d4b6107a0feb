# Never run: it needs a device, and CI has none. See docs/phone-checklist.md.
appId: org.citizenrequests.app.dev
name: Register and reach the service cards
---
- clearState
- openLink: exp+citizen-requests://expo-development-client/?url=${EXPO_URL}
- extendedWaitUntil:
    visible: English
    timeout: 120000
- tapOn: English
- tapOn: Skip
- tapOn: Register
- tapOn: Full name
- inputText: Layla Haddad
- tapOn: Mobile number
- inputText: ${PHONE}
- hideKeyboard
- tapOn: Password
- inputText: olive-tree-42
- hideKeyboard
- tapOn: Confirm password
- inputText: olive-tree-42
- hideKeyboard
- scrollUntilVisible:
    element: Send code
- tapOn: Send code
- tapOn: Verification code
- inputText: ${CODE}
- tapOn: Verify
- tapOn:
    text: Skip
    optional: true
- assertVisible: No requests yet
- tapOn: New request
- assertVisible: '.*General complaint'
