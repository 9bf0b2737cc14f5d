package {{package}}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle
import android.util.Base64

/**
 * Forwards text from the share and selection menus as a link, because React Native reads only an
 * intent's data. It sets no result: RESULT_OK would replace the user's selection.
 */
class IncomingTextActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val extraName =
      if (intent.action == Intent.ACTION_PROCESS_TEXT) Intent.EXTRA_PROCESS_TEXT
      else Intent.EXTRA_TEXT
    val text = intent.getCharSequenceExtra(extraName)?.toString().orEmpty().trim()

    // The router decodes parameters more than once, which base64url survives.
    val payload =
      Base64.encodeToString(
        text.take(MAX_FORWARDED_LENGTH).toByteArray(Charsets.UTF_8),
        Base64.URL_SAFE or Base64.NO_WRAP or Base64.NO_PADDING,
      )
    val sentAt = System.currentTimeMillis()
    val link = Uri.parse("{{scheme}}://incoming?payload=$payload&sentAt=$sentAt")
    startActivity(
      Intent(Intent.ACTION_VIEW, link, this, MainActivity::class.java)
        .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    )
    finish()
  }

  private companion object {
    // Above the app's limit, so that it shows its notice, and far below Binder's 1 MB.
    const val MAX_FORWARDED_LENGTH = 10_000
  }
}
