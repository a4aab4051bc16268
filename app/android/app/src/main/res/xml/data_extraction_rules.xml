<?xml version="1.0" encoding="utf-8"?>
<!-- From Android 12, allowBackup="false" does not stop a transfer to a new phone. The session's key
     and the asset ids of the backup records are valid only on this one. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
