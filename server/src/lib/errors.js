export class ApiError extends Error {
  constructor(statusCode, code, message, details) {
    super(message);
    this.name = new.target.name;
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export class BadRequestError extends ApiError {
  constructor(code, message, details) {
    super(400, code, message, details);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, message, details) {
    super(401, code, message, details);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message, details) {
    super(403, code, message, details);
  }
}

/** Also the response for a resource that exists and that the caller may not see. */
export class NotFoundError extends ApiError {
  constructor(resourceName, id) {
    super(404, 'NOT_FOUND', `${resourceName} ${id} was not found`);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) {
    super(409, code, message, details);
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(code, message, details) {
    super(429, code, message, details);
  }
}
