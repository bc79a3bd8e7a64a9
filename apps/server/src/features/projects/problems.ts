import { defineProblems } from '../../platform/http/problem';

export const projectProblems = defineProblems({
  not_a_pdf: [415, 'This file is not a PDF.'],
  pdf_password: [422, 'This PDF is protected by a password. Save a copy without the password.'],
  pdf_truncated: [422, 'This PDF is incomplete: it is truncated before its end.'],
  pdf_damaged: [422, 'This PDF is damaged and cannot be opened.'],
  pdf_unsupported: [422, 'Hidden details cannot be removed from this PDF. Print it to a new PDF.'],
  not_an_image: [415, 'This file is not a JPEG, PNG, WebP, GIF or AVIF picture.'],
  image_heic: [415, 'This picture is in HEIC format. Save it as a JPEG.'],
  image_damaged: [422, 'This picture is damaged or incomplete.'],
  image_too_many_pixels: [422, 'This picture has more than 65 million pixels.'],
  file_too_complex: [422, 'This file takes too much time or memory to check. Make a simpler copy.'],
  too_many_images: [409, 'A project holds up to 10 images.'],
  uploads_missing: [409, 'The files in "ids" have not arrived. Send them, and ask again.'],
  makers_unknown: [404, 'The children in "ids" are not at this hub.'],
  preview_outdated: [409, 'The project has changed since this version was read.'],
  published_meanwhile: [409, 'The project was made public while it was being edited.'],
  pdf_replaced: [409, 'The PDF that was to be kept has already been replaced.'],
});
