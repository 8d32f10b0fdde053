<!-- Model copies are in the cache, which Android never backs up. The preferences hold only
     what libraries know about this one phone, such as a refused permission. -->
<data-extraction-rules>
    <cloud-backup>
        <exclude domain="file" path="thumbnails" />
        <exclude domain="file" path="packs" />
        <exclude domain="sharedpref" path="." />
    </cloud-backup>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
