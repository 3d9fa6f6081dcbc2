export const fileUploader = {
  sendFile(request, { file }, { onProgress, signal }) {
    const body = new FormData();
    body.append('file', file);

    return new Promise((resolve, reject) => {
      const xhr = new XMLHttpRequest();
      xhr.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
      xhr.onload = () => resolve(new Response(xhr.responseText, { status: xhr.status }));
      xhr.onerror = () => reject(new TypeError('Network request failed'));
      xhr.onabort = () => reject(signal.reason);
      signal.addEventListener('abort', () => xhr.abort());
      xhr.open(request.method, request.url);
      xhr.setRequestHeader('Authorization', request.headers.get('Authorization'));
      xhr.send(body);
    });
  },
};
