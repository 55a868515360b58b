<!-- Replaces the release manifest, which removes INTERNET. Detox needs a cleartext WebSocket. -->
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:usesCleartextTraffic="true" />
</manifest>
