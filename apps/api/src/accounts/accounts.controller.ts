import {
  credentialsSchema,
  passwordChangeSchema,
  type Credentials,
  type PasswordChange,
} from '@midfoot/shared';
import { Body, Controller, HttpCode, Inject, Ip, Post } from '@nestjs/common';
import { z } from 'zod';
import { Open, SignedIn, type Caller } from '../http/access';
import { valid } from '../http/valid';
import { AccountsService } from './accounts.service';

// At sign-in, a password that is too short is simply a wrong one.
const signInSchema = credentialsSchema.extend({ password: z.string() });

@Controller()
export class AccountsController {
  constructor(@Inject(AccountsService) private readonly accounts: AccountsService) {}

  @Open()
  @Post('auth/signup')
  signUp(@Body(valid(credentialsSchema)) credentials: Credentials, @Ip() address: string) {
    return this.accounts.signUp(credentials, address);
  }

  @Open()
  @Post('auth/signin')
  @HttpCode(200)
  signIn(@Body(valid(signInSchema)) credentials: Credentials, @Ip() address: string) {
    return this.accounts.signIn(credentials, address);
  }

  @Post('auth/signout')
  @HttpCode(204)
  signOut(@SignedIn() caller: Caller) {
    return this.accounts.signOut(caller);
  }

  @Post('account/password')
  @HttpCode(204)
  changePassword(
    @SignedIn() caller: Caller,
    @Body(valid(passwordChangeSchema)) change: PasswordChange,
    @Ip() address: string,
  ) {
    return this.accounts.changePassword(caller, change, address);
  }
}
