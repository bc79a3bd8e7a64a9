const { CodeGenerator, withMainApplication } = require('expo/config-plugins');

const IMPORTS = `import com.facebook.react.modules.network.OkHttpClientProvider
import java.util.concurrent.TimeUnit`;

// React Native's builder brings the cookie jar that its modules expect. Given no context it adds no
// disk cache, which the several clients could not share and which would outlast a sign-out.
const FACTORY = `    OkHttpClientProvider.setOkHttpClientFactory {
      OkHttpClientProvider.createClientBuilder()
        .connectTimeout(10, TimeUnit.SECONDS)
        .pingInterval(15, TimeUnit.SECONDS)
        .build()
    }`;

const addAfter = (src, anchor, tag, newSrc) =>
  CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 1, comment: '//' }).contents;

/**
 * Giving up on a request leaves its HTTP/2 connection in Android's pool. If the network dropped it
 * silently, every later request would go the same way, so pings find it out and close it.
 */
module.exports = (config) =>
  withMainApplication(config, (mod) => {
    const file = mod.modResults;
    file.contents = addAfter(file.contents, /^import android\.app\./, 'http-imports', IMPORTS);
    file.contents = addAfter(file.contents, /super\.onCreate\(\)/, 'http-client', FACTORY);
    return mod;
  });
