import mobile from './mobile/package.json' with { type: 'json' };
import server from './server/package.json' with { type: 'json' };

// knip loads mobile/app.config.ts, which requires this setting.
process.env.API_URL ??= 'https://api.example.com';

// Tests and dev tools use the product's own copy of each library, so they list no second version.
const productDependencies = Object.keys({ ...server.dependencies, ...mobile.dependencies });

export default {
  ignoreExportsUsedInFile: { interface: true, type: true },
  workspaces: {
    '.': {
      entry: [
        'babel.config.cjs',
        // Injected into the page.
        'bench/screens/probe.js',
        // Started as child processes.
        'bench/floorServer.ts',
        'test/faults/environment/serverProcess.ts',
      ],
      ignoreDependencies: [...productDependencies, 'babel-preset-expo', 'react-dom'],
    },
    dev: { entry: ['page/page.js'], ignoreDependencies: productDependencies },
  },
};
