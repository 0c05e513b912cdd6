<resources>
    <color name="accent">#3DD68C</color>
    <color name="page_background">#111827</color>
</resources>
