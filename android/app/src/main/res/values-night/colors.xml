<resources>
    <color name="background">#080D1F</color>
    <color name="primary">@color/lime</color>
</resources>
