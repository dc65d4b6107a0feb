// Phone abilities that screens use as they are.
export { watchBackButton } from '../device/backButton';
export { copyText } from '../device/clipboard';
export { isRooted } from '../device/integrity';
export { openLink } from '../device/links';
