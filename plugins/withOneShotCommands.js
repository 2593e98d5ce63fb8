const { withMainApplication } = require('expo/config-plugins');
const { insertAfter } = require('./insertAfter');

// The builder that takes no context has no disk cache, which would keep verse text on the phone.
const CLIENT_FACTORY = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .addInterceptor(OneShotInterceptor())
        .build()
    }`;

const INTERCEPTOR = `
private class OneShotInterceptor : okhttp3.Interceptor {
  override fun intercept(chain: okhttp3.Interceptor.Chain): okhttp3.Response {
    val request = chain.request()
    val body = request.body ?: return chain.proceed(request)
    val oneShotBody = object : okhttp3.RequestBody() {
      override fun contentType() = body.contentType()
      override fun contentLength() = body.contentLength()
      override fun writeTo(sink: okio.BufferedSink) = body.writeTo(sink)
      override fun isOneShot() = true
    }
    return chain.proceed(request.newBuilder().method(request.method, oneShotBody).build())
  }
}
`;

/** OkHttp resends a request when a pooled connection fails, unless its body is one-shot. */
module.exports = function withOneShotCommands(config) {
  return withMainApplication(config, (applicationConfig) => {
    const file = applicationConfig.modResults;
    if (!file.contents.includes(INTERCEPTOR)) {
      file.contents =
        insertAfter(file.contents, /super\.onCreate\(\)/, CLIENT_FACTORY) + INTERCEPTOR;
    }
    return applicationConfig;
  });
};
