<resources>
    <color name="brand">#0672AE</color>
    <color name="accent">@color/brand</color>
    <color name="page_background">#FFFFFF</color>
</resources>
