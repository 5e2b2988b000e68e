# Signs in, downloads the sample project, edits a manhole and syncs. See docs/BUILD.md.
appId: com.fieldpeg.app
---
- launchApp:
    clearState: true
- extendedWaitUntil:
    visible: Sign in
    timeout: 120000
- tapOn:
    id: username
- inputText: ${USERNAME}
- pressKey: Enter
- inputText: ${PASSWORD}
- tapOn: Sign in
- tapOn: Download
- tapOn: Open
- tapOn: Search
- inputText: "4711"
- tapOn: MH-4711.*
- tapOn: Edit information
- tapOn: "Status: .*"
- tapOn: Inspected
- tapOn: Save
- tapOn: Sync, 1 pending
- tapOn:
    text: Sync
    below: Waiting to be sent
- assertVisible: Sync ok
