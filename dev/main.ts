const root = document.getElementById('root')!;
const phoneId = new URLSearchParams(location.search).get('phone');
const wideWindow = matchMedia('(min-width: 900px) and (min-height: 560px)');

if (phoneId === null) {
  wideWindow.addEventListener('change', () => location.reload());
}

if (phoneId === null && wideWindow.matches) {
  import('./panel/render-panel').then(({ renderPanel }) => renderPanel(root));
} else {
  import('./phone/launch-phone').then(({ launchPhone }) =>
    launchPhone(root, phoneId ?? '1'),
  );
}

export {};
