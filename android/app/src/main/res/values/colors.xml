<resources>
    <color name="brand_background">#081041</color>
    <color name="brand_primary">#FED428</color>
</resources>
