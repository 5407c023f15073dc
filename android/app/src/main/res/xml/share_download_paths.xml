<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the directories that react-native-share's file provider serves. -->
<paths>
    <cache-path name="exports" path="exports/" />
    <files-path name="backups" path="backups/" />
</paths>
