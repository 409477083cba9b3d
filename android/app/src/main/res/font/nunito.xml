<?xml version="1.0" encoding="utf-8"?>
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font app:font="@font/nunito_regular" app:fontStyle="normal" app:fontWeight="400" />
</font-family>
