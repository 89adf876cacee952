<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Earlier versions obey android:allowBackup="false" alone. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>
    <!-- Alarms and the app lock's key are tied to one device, so only the records transfer. -->
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
