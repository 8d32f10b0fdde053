<resources>
    <color name="accent">#FF8F6B</color>
    <color name="ground">#121213</color>
    <color name="icon_ground">#C4350F</color>
</resources>
