export default function blockThread() {
  for (;;);
}
