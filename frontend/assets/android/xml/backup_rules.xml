<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. Workspace databases and their files are both in the file domain. -->
<full-backup-content>
  <include domain="file" path="." />
  <include domain="database" path="." />
</full-backup-content>
