/** It is part of public/index.html, so it shows before any script has arrived. */
export function holdLaunchScreen(): void {}

export function hideLaunchScreen(): void {
  document.getElementById('launch')?.remove();
}
