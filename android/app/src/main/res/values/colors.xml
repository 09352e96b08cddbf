<resources>
    <color name="navy">#0E1734</color>
    <color name="lime">#C8F169</color>
    <color name="background">#F6F7F9</color>
    <color name="primary">@color/navy</color>
</resources>
