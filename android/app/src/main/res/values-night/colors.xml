<resources>
    <color name="accent">#3FB9F2</color>
    <color name="page_background">#090909</color>
</resources>
