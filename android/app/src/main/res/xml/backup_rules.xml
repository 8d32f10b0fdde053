<!-- As data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
    <exclude domain="file" path="thumbnails" />
    <exclude domain="file" path="packs" />
    <exclude domain="sharedpref" path="." />
</full-backup-content>
