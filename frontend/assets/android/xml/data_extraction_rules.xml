<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Workspace databases and their files are both in the file domain. -->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="." />
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="." />
    <include domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
